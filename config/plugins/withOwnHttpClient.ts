import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidLaunchCode } from './launchCode';

// The builder that takes no context has no cache, and has the cookie container that fetch and Fresco cast to.
const KOTLIN = `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .build()
    }`;

/**
 * Android's client keeps no replies, and speaks HTTP/1.1, where giving up on a request closes its connection.
 * A dead HTTP/2 connection would take every retry for minutes after a dead zone.
 */
export const withOwnHttpClient: ConfigPlugin = (config) =>
  withAndroidLaunchCode(config, 'own-http-client', KOTLIN);
