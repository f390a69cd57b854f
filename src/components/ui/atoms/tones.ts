import type { ForegroundColor } from '../../../theme/tokens';

/** A tinted background and the colour that is legible on it. */
export const TONES = {
  neutral: { className: 'bg-page', color: 'secondary' },
  plain: { className: 'bg-card', color: 'secondary' },
  inverse: { className: 'bg-card/15', color: 'inverse' },
  brand: { className: 'bg-brand-tint', color: 'brand' },
  navy: { className: 'bg-navy-tint', color: 'navy' },
  success: { className: 'bg-success-tint', color: 'success' },
  warning: { className: 'bg-warning-tint', color: 'warning' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
} satisfies Record<string, { className: string; color: ForegroundColor }>;

export type Tone = keyof typeof TONES;
