import { BODY_STYLES } from '@showlane/domain/catalogue/vehicleArtwork';
import { render } from '@testing-library/react-native';
import { VehicleImage } from '../../src/components/vehicles/VehicleImage';

afterEach(() => jest.restoreAllMocks());

// Its native parser is stricter than a browser's: it reads the gradient offset ".5" as 0.
it.each(BODY_STYLES)('react-native-svg accepts every value in the %s artwork', (bodyStyle) => {
  const logWarning = jest.spyOn(console, 'warn');

  render(<VehicleImage bodyStyle={bodyStyle} />);

  expect(logWarning).not.toHaveBeenCalled();
});
