import { useRef, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../i18n/useStrings';
import { useSignInStore } from '../../store/sign-in-store';
import { createStyles, useIsWide } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { Column, GradientPanel, Logo, Screen, Text } from '../common';
import { NightScene } from './NightScene';

function WelcomePanel() {
  const t = useStrings('accounts');
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const taglineStyle = isWide ? styles.wideTagline : styles.tagline;
  return (
    <GradientPanel style={isWide && styles.half}>
      <Column gap="lg" style={isWide ? styles.wideBrand : [styles.brand, { marginTop: insets.top }]}>
        <Logo size={isWide ? 72 : 60} />
        <View>
          <Text variant="display" color="white" style={taglineStyle}>
            {t('welcome.taglineStart')}
          </Text>
          <Text variant="display" color="amber" style={taglineStyle}>
            {t('welcome.taglineEnd')}
          </Text>
        </View>
        {isWide && (
          <Text variant="input" color="softWhite">
            {t('welcome.summary')}
          </Text>
        )}
      </Column>
      <NightScene />
    </GradientPanel>
  );
}

/** The frame of the screens that work signed out: the night scene above the form, or beside it when wide. */
export function WelcomeFrame({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isSignedIn = useSignInStore((state) => state.signIn !== null);
  const scrollRef = useRef<ScrollView>(null);
  const formOffsetRef = useRef(0);
  if (isSignedIn) return <Screen title={title}>{children}</Screen>;

  // The scene gives way to the keyboard, so that the whole form stays in view.
  function revealForm(): void {
    if (!isWide && Keyboard.isVisible()) scrollRef.current?.scrollTo({ y: formOffsetRef.current - insets.top });
  }

  return (
    <View style={styles.screen}>
      {isWide && <WelcomePanel />}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.half}>
        <ScrollView
          ref={scrollRef}
          onLayout={revealForm}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[isWide && styles.centred, { paddingBottom: insets.bottom }]}
        >
          {!isWide && <WelcomePanel />}
          <View style={styles.form} onLayout={({ nativeEvent }) => (formOffsetRef.current = nativeEvent.layout.y)}>
            <Text variant={isWide ? 'title' : 'heading'} role="heading">
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  half: { flex: 1 },
  brand: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxxl },
  wideBrand: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 * SPACING.xxl },
  tagline: { fontSize: 32, lineHeight: 38 },
  wideTagline: { fontSize: 48, lineHeight: 56 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  form: { width: '100%', maxWidth: SIZES.dialog, alignSelf: 'center', padding: SPACING.xl, gap: SPACING.md + 2 },
}));
