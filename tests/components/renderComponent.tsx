import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { OverlayProvider } from '../../src/components';
import { createI18n } from '../../src/locales/createI18n';

export function renderComponent(element, language = 'en') {
  return render(
    <I18nextProvider i18n={createI18n(language)}>
      <OverlayProvider>{element}</OverlayProvider>
    </I18nextProvider>,
  );
}
