import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));

export const expectStatus = (volumeId, text) =>
  waitFor(() => expect(screen.getByTestId(`status-${volumeId}`)).toHaveTextContent(text));
