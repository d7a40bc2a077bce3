import { screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { renderComponent } from '@/testing/renderApp';

import { TwoPane } from './TwoPane';

test('a phone in landscape keeps the content clear of the cutout', async () => {
  await renderComponent(
    <SafeAreaInsetsContext value={{ top: 0, right: 47, bottom: 21, left: 47 }}>
      <TwoPane detail={null} emptyDetail={{ illustration: 'library', message: 'Empty' }} />
    </SafeAreaInsetsContext>,
    { window: { width: 844, height: 390 } },
  );
  expect(screen.getByTestId('list-pane')).toHaveStyle({ paddingLeft: 47, paddingRight: 47 });
});
