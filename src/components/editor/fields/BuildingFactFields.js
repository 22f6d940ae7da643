import ColourField from '../inputs/ColourField';
import LevelRangeField from '../inputs/LevelRangeField';
import LocalizedField from '../inputs/LocalizedField';

export default function BuildingFactFields() {
  return (
    <>
      <LocalizedField name="use" />
      <LevelRangeField />
      <ColourField name="colour" />
    </>
  );
}
