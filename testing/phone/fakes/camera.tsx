import { Component } from 'react';
import { View } from 'react-native';
import { nativeCall, phone } from '../phone';
import { writeWorkFile } from './fileSystem';
import { readPermission, requestPermission } from './permissions';

export const Camera = {
  getCameraPermissionsAsync: readPermission('camera'),
  requestCameraPermissionsAsync: requestPermission('camera'),
};

export class CameraView extends Component {
  componentDidMount() {
    void nativeCall(() => {
      this.isReady = phone.permissions.camera === 'granted';
      if (this.isReady) this.props.onCameraReady();
    })();
  }

  takePictureAsync = nativeCall(() => {
    if (!this.isReady || phone.cameraShots.length === 0) throw new Error('Image could not be captured');
    return { uri: writeWorkFile('Camera', phone.cameraShots.shift()), width: 0, height: 0 };
  });

  render() {
    return <View {...this.props} testID="native-camera" />;
  }
}
