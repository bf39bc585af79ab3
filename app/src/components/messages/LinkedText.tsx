import { find as findLinks } from 'linkifyjs';
import { Fragment } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { showErrorToast, Text } from '../common';

const ALLOWED_URL = /^(https?|mailto):/i;

function InlineLink({ href, label }: { href: string; label: string }) {
  const linkProps = Platform.select<object>({
    web: { href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } },
    default: { onPress: () => void Linking.openURL(href).catch(showErrorToast) },
  });
  return (
    <Text role="link" color="info" style={styles.link} {...linkProps}>
      {label}
    </Text>
  );
}

/** `text` with its web and e-mail addresses as links. Render it inside a `Text`. */
export default function LinkedText({ text }: { text: string }) {
  const links = findLinks(text, { defaultProtocol: 'https' }).filter(({ href }) => ALLOWED_URL.test(href));
  return (
    <>
      {links.map(({ start, href, value }, index) => (
        <Fragment key={start}>
          {text.slice(links[index - 1]?.end, start)}
          <InlineLink href={href} label={value} />
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end)}
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
