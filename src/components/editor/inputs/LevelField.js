import { HIGHEST_LEVEL, LOWEST_LEVEL } from '../../../config/tower';
import NumberField from './NumberField';

export default function LevelField() {
  return <NumberField name="level" min={LOWEST_LEVEL} max={HIGHEST_LEVEL} />;
}
