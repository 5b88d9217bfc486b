import { MAIL_LIMITS, mailContentSchema } from '@metwell/core/drafts/draftSchemas';
import { getTextDirection } from '@metwell/core/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useValidationMessage } from '../../components/FormFields';
import { TextField } from '../../components/TextField';

/** Subject and body, in the direction of the mail's language rather than the app's. */
export function DraftFields({ draft, isReadOnly, onEdit }) {
  const { t } = useTranslation('followUps');
  const getMessage = useValidationMessage();
  const directionStyle = styles[getTextDirection(draft.locale)];

  const getFieldProps = (name) => ({
    label: t(`editor.${name}`),
    value: draft[name],
    maxLength: MAIL_LIMITS[name],
    multiline: true,
    readOnly: isReadOnly,
    error: getMessage(mailContentSchema.shape[name].safeParse(draft[name]).error?.issues[0]),
    onChangeText: (text) => onEdit({ [name]: text }),
  });
  const [subjectProps, bodyProps] = ['subject', 'body'].map(getFieldProps);

  return (
    <>
      <TextField
        {...subjectProps}
        weight={600}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        onChangeText={(text) => onEdit({ subject: text.replace(/[\r\n]+/g, ' ') })}
        inputStyle={directionStyle}
      />
      <TextField {...bodyProps} inputStyle={[styles.body, directionStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 260 },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
});
