import { type ReactElement, useMemo } from 'react';
import { Linking } from 'react-native';

import { showSnackbar } from '@/components/snackbar';
import { Text } from '@/components/text';
import { translate } from '@/lib/i18n';
import type { ColorName } from '@/lib/theme';

import { splitLinks } from './split-links';

interface MessageTextProps {
  text: string;
  linkColor: ColorName;
}

function openLink(href: string): void {
  Linking.openURL(href).catch(() => showSnackbar(translate('messages.linkFailed')));
}

export function MessageText({ text, linkColor }: MessageTextProps): ReactElement {
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <Text selectable>
      {segments.map(({ text: segmentText, href }, index) =>
        href ? (
          <Text
            key={index}
            role="link"
            color={linkColor}
            className="underline"
            onPress={() => openLink(href)}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}
