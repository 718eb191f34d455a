import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Generous, for a busy CI machine. A wait ends as soon as its condition holds.
configure({ asyncUtilTimeout: 30_000 });

// Hermes lacks these, and ESLint does not check the libraries for them.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter']) {
  delete Intl[name];
}

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Tests run as iOS, which reports the dismissal of a modal. React Native's mock does not.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const MockModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;
  class Modal extends MockModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: Modal };
});
