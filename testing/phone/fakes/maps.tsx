import { Component } from 'react';
import { View } from 'react-native';
import { phone } from '../phone';

export const PROVIDER_GOOGLE = 'google';

export default class MapView extends Component {
  setCamera = (camera) => void phone.mapMoves.push(camera);

  animateToRegion = (region) => void phone.mapMoves.push(region);

  render() {
    if (!phone.hasMapsKey || phone.isMapBroken) throw new Error('The map could not start');
    return <View {...this.props} testID="native-map" />;
  }
}

export const Marker = (props) => <View {...props} testID="native-marker" />;

export const Polyline = () => null;
