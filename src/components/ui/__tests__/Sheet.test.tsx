import { render, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../../i18n/createI18n';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the footer of a sheet is outside its scroll view', () => {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <Sheet isOpen title="Title" footer={<Text>Footer</Text>} onClose={() => {}}>
        <Text>Content</Text>
      </Sheet>
    </I18nextProvider>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  expect(within(scrollView).getByText('Content')).toBeOnTheScreen();
  expect(within(scrollView).queryByText('Footer')).toBeNull();
  expect(screen.getByText('Footer')).toBeOnTheScreen();
});
