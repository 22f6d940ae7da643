import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import Button from '../../Button';
import SectionLabel from '../../SectionLabel';
import CoordinateSheet from './CoordinateSheet';
import FieldGroup from './FieldGroup';
import NumberInput from './NumberInput';
import WrappingColumns from './WrappingColumns';

const AXIS_LIMITS = { lat: 90, lng: 180 };
const AXES = Object.keys(AXIS_LIMITS);

/** Six decimal places of a degree are about 0.1 m. */
const roundDegrees = (degrees) => Number(degrees.toFixed(6));

const isPoint = (point) =>
  AXES.every((axis) => Number.isFinite(point[axis]) && Math.abs(point[axis]) <= AXIS_LIMITS[axis]);

/** The `lat` and `lng` of the object at `name`, or of the record itself without a name. */
export default function CoordinateField({ name, hint }) {
  const { t } = useLocale();
  const { getValues, setValue } = useFormContext();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(name ? `editor.fields.${name}` : 'editor.sections.position');
  const getPath = (axis) => (name ? `${name}.${axis}` : axis);

  /** An entrance without a value starts at the record's own position. */
  function findInitialPoint() {
    const point = [getValues(name), getValues()].find(isPoint);
    return point && { lat: point.lat, lng: point.lng };
  }

  function selectPoint(point) {
    setIsOpen(false);
    AXES.forEach((axis) =>
      setValue(getPath(axis), roundDegrees(point[axis]), { shouldDirty: true, shouldValidate: true }),
    );
  }

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Button
        variant="secondary"
        icon="map-outline"
        label={t('editor.coordinates.choose')}
        aria-label={`${t('editor.coordinates.choose')}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <FieldGroup names={AXES.map(getPath)} hint={hint}>
        <WrappingColumns>
          {AXES.map((axis) => (
            <NumberInput
              key={axis}
              name={getPath(axis)}
              label={t(`editor.fields.${axis}`)}
              spokenLabel={`${label}, ${t(`editor.fields.${axis}`)}`}
              min={-AXIS_LIMITS[axis]}
              max={AXIS_LIMITS[axis]}
              isDecimal
            />
          ))}
        </WrappingColumns>
      </FieldGroup>
      {isOpen && (
        <CoordinateSheet
          title={label}
          initialPoint={findInitialPoint()}
          onSelect={selectPoint}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
