import { View } from 'react-native';

/** A test reads its `url`, and fires `failure` at it. */
export const CheckoutView = (props) => <View accessible aria-label="The shop’s page" {...props} />;

export const aPrinter = () => ({
  inlinePhoto: async (uri) => uri,
  inlineFont: async (name) => name,
  print: jest.fn(async () => {}),
  share: jest.fn(async () => {}),
});
