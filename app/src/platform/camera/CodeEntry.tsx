import {LIMITS} from '@wfs/domain';
import {useFormik} from 'formik';
import Barcode from 'lucide-react-native/icons/barcode';
import type {ReactElement, ReactNode} from 'react';
import {object, string} from 'yup';
import {AppText} from '../../components/ui/AppText';
import {Button} from '../../components/ui/Button';
import {ScreenBody} from '../../components/ui/Screen';
import {bindField, TextField} from '../../components/ui/TextField';
import {palette} from '../../constants/theme';
import type {BarcodeScannerProps} from './props';

const validationSchema = object({
  code: string().trim().required('Enter the number under the bars'),
});

interface Props extends BarcodeScannerProps {
  message: string;
  /** Further choices. */
  children?: ReactNode;
}

/** Takes a typed code, or one from a scanner that acts as a keyboard. */
export function CodeEntry({
  message,
  onCode,
  onClose,
  children,
}: Props): ReactElement {
  const form = useFormik({
    initialValues: {code: ''},
    validationSchema,
    onSubmit: ({code}, {resetForm}) => {
      resetForm();
      onCode(code.trim());
    },
  });

  return (
    <ScreenBody>
      <AppText color={palette.inkMuted}>{message}</AppText>
      <TextField
        autoFocus
        label="Barcode"
        icon={Barcode}
        enterKeyHint="search"
        blurOnSubmit={false}
        maxLength={LIMITS.name}
        onSubmitEditing={form.submitForm}
        {...bindField(form, 'code')}
      />
      <Button label="Find" onPress={form.submitForm} />
      {children}
      <Button look="plain" label="Back to search" onPress={onClose} />
    </ScreenBody>
  );
}
