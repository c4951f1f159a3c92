import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { SummaryRow } from './summary-row';

interface LinkCardProps {
  icon: IconName;
  title: string;
  caption: string;
  href: Href;
  /** Replaces the chevron. */
  right?: ReactNode;
}

export function LinkCard({ icon, title, caption, href, right }: LinkCardProps): ReactNode {
  return (
    <Card
      className="p-3.5"
      accessibilityLabel={`${title}, ${caption}`}
      onPress={() => router.push(href)}
    >
      <SummaryRow
        left={<IconTile icon={icon} />}
        title={title}
        caption={caption}
        right={right ?? <Icon name="chevron-forward" size={18} color="secondary" />}
      />
    </Card>
  );
}
