import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {cleanServerAddress, serverForm} from '../../features/auth/forms';
import {serverChosen} from '../../features/preferences/preferencesSlice';
import {allowsPlainHttp, defaultServerUrl} from '../../platform/server';
import {useDispatcher} from '../../store/hooks';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {bindField, TextField} from '../ui/TextField';

const validationSchema = serverForm(allowsPlainHttp);

export function ServerSheet({
  server,
  onClose,
}: {
  server: string;
  onClose(): void;
}): ReactElement {
  const dispatch = useDispatcher();

  function choose(address: string): void {
    dispatch(serverChosen(address === defaultServerUrl ? null : address));
    onClose();
  }

  const form = useFormik({
    initialValues: {address: server},
    validationSchema,
    onSubmit: ({address}) => choose(cleanServerAddress(address)),
  });

  return (
    <Sheet
      title="Server"
      message="Where your company's data is kept."
      onClose={onClose}>
      <TextField
        label="Address"
        inputMode="url"
        placeholder="orders.example.com"
        onSubmitEditing={form.submitForm}
        {...bindField(form, 'address')}
      />
      <Button label="Save" onPress={form.submitForm} />
      {defaultServerUrl && server !== defaultServerUrl ? (
        <Button
          look="soft"
          label="Use the usual server"
          onPress={() => choose(defaultServerUrl)}
        />
      ) : null}
    </Sheet>
  );
}
