import { Typography } from '../atoms';

export function SectionTitle({ title }: { title: string }) {
  return (
    <Typography role="heading" variant="label" color="secondary" className="pt-1">
      {title}
    </Typography>
  );
}
