import { Columns } from '../ui/Columns.js';
import { TextField } from '../ui/TextField.js';
import { ColorPicker } from './ColorPicker.js';

/** `form` is the result of `useProfileForm`. */
export function ProfileFields({ form, footnote }) {
  return (
    <Columns
      first={
        <TextField
          {...form.getFieldProps('displayName')}
          label="Your name"
          hint="Your teammates see this name."
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          returnKeyType="done"
        />
      }
      second={
        <>
          <ColorPicker
            label="Your color on the map"
            value={form.values.color}
            onChange={(color) => form.setValue('color', color)}
          />
          {footnote}
        </>
      }
    />
  );
}
