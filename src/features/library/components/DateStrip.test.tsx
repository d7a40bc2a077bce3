import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createLibrary } from '@/testing/factories';
import { renderComponent } from '@/testing/renderApp';

import { DateStrip } from './DateStrip';

test('a preselected date beyond the visible ones scrolls into view', async () => {
  await renderComponent(
    <DateStrip library={createLibrary()} selectedDate="2027-01-24" onSelect={jest.fn()} />,
  );
  const strip = screen.UNSAFE_getByType(ScrollView);

  fireEvent(strip, 'layout', { nativeEvent: { layout: { width: 350 } } });

  expect(jest.mocked(strip.instance.scrollTo).mock.lastCall?.[0].x).toBeGreaterThan(0);
});
