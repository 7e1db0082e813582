import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { useIsLargeText } from './theme';

interface CardHeaderProps {
  /** An avatar, an icon or a rosette. */
  leading: ReactNode;
  trailing?: ReactNode;
  /** The lines of text. */
  children: ReactNode;
}

/** Large text goes below the leading picture, where it has the card's full width. */
export function CardHeader({ leading, trailing, children }: CardHeaderProps) {
  const isTextBelow = useIsLargeText() && Boolean(leading);
  return (
    <Column gap="sm">
      <Row gap="md" justify="space-between">
        {leading}
        {!isTextBelow && (
          <Column fill gap="xxs">
            {children}
          </Column>
        )}
        {trailing}
      </Row>
      {isTextBelow && <Column gap="xxs">{children}</Column>}
    </Column>
  );
}
