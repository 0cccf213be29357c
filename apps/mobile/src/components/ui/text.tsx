import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const text = tv({
  variants: {
    variant: {
      title: 'font-display text-[32px] leading-[40px]',
      heading: 'font-display text-[21px] leading-[28px]',
      figure: 'font-heavy text-[30px] leading-[36px]',
      strong: 'font-strong text-[17px] leading-[23px]',
      body: 'font-body text-[16px] leading-[23px]',
      label: 'font-strong text-[14px] leading-[19px]',
      caption: 'font-body text-[14px] leading-[19px]',
      eyebrow:
        'font-strong text-[12px] uppercase leading-[16px] tracking-[1px]',
    },
    tone: {
      cream: 'text-cream',
      muted: 'text-muted',
      ink: 'text-ink',
      orange: 'text-orange-light',
      teal: 'text-teal-light',
      gold: 'text-gold',
      leaf: 'text-leaf',
      danger: 'text-danger',
    },
  },
  defaultVariants: { variant: 'body', tone: 'cream' },
});

export type TextLook = VariantProps<typeof text>;

export function Text({
  variant,
  tone,
  className,
  ...props
}: TextProps & TextLook): ReactElement {
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading || variant === 'figure' ? 1.4 : 2}
      className={text({ variant, tone, className })}
      {...props}
    />
  );
}
