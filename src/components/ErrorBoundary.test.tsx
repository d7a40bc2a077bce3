import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '@/testing/renderApp';

import { ErrorBoundary } from './ErrorBoundary';

test('mounts its children again when reset after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failed.');
    }
    return <Text>Content</Text>;
  }
  await renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
