import {Box, IconButton} from '@mui/material';
import {dayText, parseDay} from '@wfs/domain';
import {CalendarDays} from 'lucide-react';
import {useRef, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Field} from './Field';
import {asDay} from './useTypedText';

/** Text, because a date input takes typed digits in the order of the browser's language. Its calendar is still used. */
export function DayField({
  name,
  label,
}: {
  name: string;
  label: string;
}): ReactElement {
  const calendar = useRef<HTMLInputElement>(null);
  const {setValue} = useFormContext();
  const typed: string = useWatch({name});
  const endAdornment = (
    <>
      <Box
        component="input"
        type="date"
        ref={calendar}
        value={parseDay(typed).value ?? ''}
        onChange={({target}) =>
          setValue(name, target.value && dayText(target.value), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
        sx={{position: 'absolute', inset: 0, visibility: 'hidden'}}
      />
      <IconButton
        edge="end"
        aria-label="Open the calendar"
        onClick={() => calendar.current?.showPicker()}>
        <CalendarDays size={18} />
      </IconButton>
    </>
  );
  return (
    <Field
      name={name}
      label={label}
      {...asDay}
      slotProps={{input: {endAdornment}}}
    />
  );
}
