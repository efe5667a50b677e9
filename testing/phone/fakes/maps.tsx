import { Children, Component, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { phone } from '../phone';

export const PROVIDER_GOOGLE = 'google';

export default class MapView extends Component {
  /** React's children, the map's own list of their keys, and what is really drawn. */
  mounted: ReactElement[] = [];
  features = [];
  drawn = new Map();

  setCamera = (camera) => void phone.mapMoves.push(camera);

  animateToRegion = (region) => void phone.mapMoves.push(region);

  /** As Fabric does: removals from the last, then insertions from the first. A child that moves gets both. */
  mount(children: ReactElement[]) {
    const among = (list, others) => list.filter(({ key }) => others.some((other) => other.key === key));
    const [before, after] = [among(this.mounted, children), among(children, this.mounted)];
    const staying = new Set(before.map(({ key }) => key).filter((key, index) => key === after[index].key));

    [...this.mounted.entries()].reverse().forEach(([index, { key }]) => {
      // SurfaceMountingManager.kt skips the removal of a child that is not where it should be.
      if (staying.has(key) || this.features[index] !== key) return;
      this.features.splice(index, 1);
      this.drawn.delete(key);
    });
    children.forEach((child, index) => {
      // Android's MapView.java writes over the entry at that place, where iOS inserts.
      if (!staying.has(child.key)) this.features.splice(index, Platform.OS === 'android' ? 1 : 0, child.key);
      this.drawn.set(child.key, child);
    });
    this.mounted = children;
  }

  render() {
    if (!phone.hasMapsKey || phone.isMapBroken) throw new Error('The map could not start');
    this.mount(Children.toArray(this.props.children));
    return (
      <View {...this.props} testID="native-map">
        {[...this.drawn.values()]}
      </View>
    );
  }
}

/** A tap opens its title in a bubble, which stays open when the marker is moved. */
export class Marker extends Component {
  state = { bubble: undefined };

  hideCallout = () => this.setState({ bubble: undefined });

  press = () => {
    this.setState({ bubble: this.props.title });
    this.props.onPress?.();
  };

  render() {
    return <View {...this.props} {...this.state} onPress={this.press} testID="native-marker" />;
  }
}

export const Polyline = () => null;
