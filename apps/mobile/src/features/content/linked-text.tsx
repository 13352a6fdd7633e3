import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { useOpenExternalApp } from '../calendar/use-open-external-app';

/** Captures a web address without the punctuation that ends its sentence. */
const URL_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)'"’”])/;

interface LinkedTextProps {
  text: string;
  /** Applies to the links too. */
  color?: ColorName;
  numberOfLines?: number;
}

/** A member's text, in which web addresses can be tapped. */
export function LinkedText({ text, color, numberOfLines }: LinkedTextProps): ReactNode {
  const openLink = useOpenExternalApp('This link doesn’t open');
  if (text === '') return null;

  function renderPart(part: string, index: number): ReactNode {
    if (!URL_PATTERN.test(part)) return part;
    // A browser needs a real anchor, for the keyboard and the context menu.
    const linkProps =
      Platform.OS === 'web'
        ? { href: part, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
        : { onPress: () => openLink(part) };
    return (
      <Text key={index} role="link" color={color ?? 'accent'} style={styles.link} {...linkProps}>
        {part}
      </Text>
    );
  }

  return (
    <Text selectable={numberOfLines === undefined} color={color} numberOfLines={numberOfLines}>
      {text.split(URL_PATTERN).map(renderPart)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
