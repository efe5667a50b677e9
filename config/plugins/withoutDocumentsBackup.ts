import type { ConfigPlugin } from 'expo/config-plugins';
import { withIosLaunchCode } from './launchCode';

const SWIFT = `
    let documentsFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? (documentsFolder as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)`;

/**
 * Keeps unsent photos out of iOS's backups, by the mark that AsyncStorage puts on its own folder. It goes on the
 * whole documents folder, since an erase deletes the photos' folder, and a new one would be unmarked.
 */
export const withoutDocumentsBackup: ConfigPlugin = (config) =>
  withIosLaunchCode(config, 'no-documents-backup', SWIFT);
