import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '@/testing/renderApp';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetUnderlay } from './SheetUnderlay';

function SheetExample({ onClose }: { onClose: () => void }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} title="Title" onClose={onClose}>
        <AppText>Content</AppText>
      </Sheet>
    </>
  );
}

async function openSheet() {
  const onClose = jest.fn();
  const { adapters } = await renderComponent(<SheetExample onClose={onClose} />);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByText('Content');
  return { adapters, onClose };
}

test('the close button asks to close the sheet', async () => {
  const { onClose } = await openSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the Android back action asks to close the sheet', async () => {
  const { adapters, onClose } = await openSheet();
  const [listener] = jest.mocked(adapters.systemUi.subscribeToBackAction).mock.lastCall!;
  act(listener);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('screen readers reach only the topmost sheet', async () => {
  await renderComponent(
    <SheetUnderlay>
      <AppText>Screen</AppText>
      <Sheet isVisible title="Lower sheet" onClose={jest.fn()}>
        <SheetExample onClose={jest.fn()} />
      </Sheet>
    </SheetUnderlay>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Open' }));
  await screen.findByText('Content');
  expect(screen.queryByText('Screen')).toBeNull();
  expect(screen.queryByText('Lower sheet')).toBeNull();
});
