import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { BottomSheet } from './BottomSheet';
import { launchServices } from '../../test/launchServices';
import { PREVIOUS_ROUTE, renderScreen } from '../../test/renderScreen';
import { useConfirmation } from '../hooks/useConfirmation';

const SheetScreen = () => <BottomSheet isOpen title="Choose a form" onClose={jest.fn()} />;

const querySheet = (name) => screen.queryByRole('heading', { name });

/** Renders a screen that asks each of `titles` at once. `onAnswer` receives a title and its answer. */
async function renderQuestions(titles) {
  const onAnswer = jest.fn();
  function QuestionScreen() {
    const requestConfirmation = useConfirmation();
    useEffect(() => {
      for (const title of titles)
        requestConfirmation({ title, confirmLabel: 'Yes' }).then((answer) =>
          onAnswer(title, answer),
        );
    }, [requestConfirmation]);
    return null;
  }
  const { navigation } = await renderScreen(QuestionScreen, { services: await launchServices() });
  return { navigation, onAnswer };
}

describe('a sheet', () => {
  it('does not cover a screen that opens above its own', async () => {
    const { navigation } = await renderScreen(SheetScreen, { services: await launchServices() });

    await act(async () => navigation.navigate('Reminders'));

    expect(querySheet('Choose a form')).toBeNull();
  });

  it('returns with its screen', async () => {
    const { navigation } = await renderScreen(SheetScreen, { services: await launchServices() });
    await act(async () => navigation.navigate('Reminders'));

    await act(async () => navigation.goBack());

    expect(querySheet('Choose a form')).toBeOnTheScreen();
  });
});

describe('a confirmation', () => {
  it('is declined when another screen opens above its own', async () => {
    const { navigation, onAnswer } = await renderQuestions(['Delete?']);

    await act(async () => navigation.navigate('Reminders'));

    expect(onAnswer.mock.calls).toEqual([['Delete?', false]]);
    expect(querySheet('Delete?')).toBeNull();
  });

  it('outlives a screen that closes after asking', async () => {
    const { navigation } = await renderQuestions(['Allow exact alarms?']);

    await act(async () => navigation.goBack());

    expect(navigation.getCurrentRoute().name).toBe(PREVIOUS_ROUTE.name);
    expect(querySheet('Allow exact alarms?')).toBeOnTheScreen();
  });

  it('is declined when another one replaces it', async () => {
    const { onAnswer } = await renderQuestions(['Delete?', 'Discard?']);

    expect(onAnswer.mock.calls).toEqual([['Delete?', false]]);
    expect(querySheet('Discard?')).toBeOnTheScreen();
  });
});
