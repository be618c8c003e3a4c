import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

/** Renders a hook on the store of one of the world's phones. */
export const renderOn = ({ store }, useHook) =>
  renderHook(useHook, { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> });
