import { Text } from './Text';

export function SectionTitle({ title, style }) {
  return (
    <Text role="heading" variant="labelLarge" tone="muted" style={style}>
      {title}
    </Text>
  );
}
