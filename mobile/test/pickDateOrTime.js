import { screen } from '@testing-library/react-native';

/** Opens the picker behind the button `name` and confirms `value`: `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(user, name, value) {
  await user.press(screen.getByRole('button', { name }));
  await user.paste(screen.getByLabelText('Picker'), value);
  await user.press(screen.getByRole('button', { name: 'Done' }));
}
