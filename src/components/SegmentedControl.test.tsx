import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderApp';

import { SegmentedControl } from './SegmentedControl';

const SEGMENTS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark', caption: 'Night' },
];

function renderControl(onChange = jest.fn()) {
  return renderComponent(
    <SegmentedControl label="Theme" segments={SEGMENTS} value="light" onChange={onChange} />,
  );
}

it('checks only the segment of the current value', async () => {
  await renderControl();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Light');
});

it('reports the value of the pressed segment', async () => {
  const onChange = jest.fn();
  await renderControl(onChange);

  fireEvent.press(screen.getByRole('radio', { name: /Dark/ }));

  expect(onChange).toHaveBeenCalledWith('dark');
});
