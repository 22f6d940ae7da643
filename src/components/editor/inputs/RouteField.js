import ReferenceField from './ReferenceField';

export default function RouteField({ name = 'routeId', hint }) {
  return <ReferenceField name={name} contentType="routes" isOptional hint={hint} />;
}
