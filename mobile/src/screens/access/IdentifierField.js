import { TextField } from '../../components/form/TextField';

/** A `TextField` for a value copied from a letter. Its return key focuses `nextFieldRef`. */
export function IdentifierField({ nextFieldRef, ...props }) {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => nextFieldRef.current.focus()}
      {...props}
    />
  );
}
