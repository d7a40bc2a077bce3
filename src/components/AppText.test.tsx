import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';

test('aria-live makes the text an Android live region', () => {
  render(<AppText aria-live="polite">Saved</AppText>);
  expect(screen.getByText('Saved')).toHaveProp('accessibilityLiveRegion', 'polite');
});
