import type { SessionConsent } from '@bunkbell/core/sessions/schemas';
import type { FieldBinding } from '../../hooks/useForm';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { Card, Checkbox, Notice, Text } from '../common';

/** The wording that was ticked, by key. A tick therefore lapses when the camp changes the wording. */
export type TickedConsents = Record<string, string>;

/** The input of `consentsFormSchema`. */
export function toConsentsInput(sessionConsents: SessionConsent[], tickedConsents: TickedConsents) {
  return {
    sessionConsents,
    consents: Object.fromEntries(sessionConsents.map(({ key, text }) => [key, tickedConsents[key] === text])),
    consentTexts: Object.fromEntries(sessionConsents.map(({ key, text }) => [key, text])),
  };
}

interface ConsentFieldsProps {
  consents: SessionConsent[];
  bindField: (path: `consents.${string}`) => FieldBinding<string>;
}

export function ConsentFields({ consents, bindField }: ConsentFieldsProps) {
  const t = useStrings('registration');
  const { user } = useProfile();
  if (consents.length === 0) return <Notice tone="good" text={t('consents.none')} />;
  return (
    <>
      {consents.map(({ key, text, required }) => {
        const { value: tickedText, onChange, error } = bindField(`consents.${key}`);
        return (
          <Card key={key}>
            <Checkbox
              label={text}
              description={t(required ? 'consents.required' : 'consents.optional')}
              value={tickedText === text}
              onChange={(isTicked) => onChange(isTicked ? text : '')}
              error={error}
            />
          </Card>
        );
      })}
      <Text variant="small" color="softText">
        {t('consents.signature', { name: user.name })}
      </Text>
    </>
  );
}
