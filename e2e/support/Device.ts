import fs from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

import type { SharedFile } from '@dev/fakes/documents';
import type { PermissionName } from '@dev/fakes/permissions';

import type { ScreenSizeName } from './screenSizes';
import { SCREEN_SIZES } from './screenSizes';

/** Paths, or `{name, mimeType, buffer}` objects. */
type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** One phone or tablet: a browser context with its own storage. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
    private readonly fontScale = 1,
  ) {}

  /** Starts the app, or kills and restarts it. `link` is the launching URL. */
  async launchApp(
    query: { link?: string; session?: string } = {},
  ): Promise<void> {
    const parameters = new URLSearchParams({
      ...query,
      fontScale: String(this.fontScale),
    });
    await this.page.goto(`${this.previewUrl}?${parameters}`);
    await this.page.waitForFunction(() => window.stowbook);
  }

  async setScreenSize(name: ScreenSizeName): Promise<void> {
    const { viewport, safeAreaInsets } = SCREEN_SIZES[name];
    await this.page.setViewportSize(viewport);
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
  }

  /** Airplane mode. It lasts through `launchApp`. */
  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.stowbook.network.setOnline(value),
      isOnline,
    );
  }

  async denyPermission(name: PermissionName): Promise<void> {
    await this.page.evaluate(permissionName => {
      window.stowbook.permissions[permissionName] = 'denied';
    }, name);
  }

  /** Answers the camera, library or document picker that `openPicker` opens. */
  async pickFiles(
    files: ChosenFiles,
    openPicker: () => Promise<void>,
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await chooser.setFiles(files);
  }

  /** Returns the file that `share` sends to the share sheet. */
  async receiveSharedFile(
    share: () => Promise<void>,
  ): Promise<Pick<SharedFile, 'name'> & { bytes: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      share(),
    ]);
    const bytes = await fs.readFile(await download.path());
    return { name: download.suggestedFilename(), bytes };
  }

  /** Waits for the scanner to open, and shows it `code`. */
  async scanCode(code: string): Promise<void> {
    await this.page.getByTestId('scanner').waitFor();
    await this.page.evaluate(
      value => window.stowbook.scanner.codes.emit(value),
      code,
    );
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate(
      value => window.stowbook.links.openUrl(value),
      url,
    );
  }

  async clearCacheDirectory(): Promise<void> {
    await this.page.evaluate(() => {
      const { files } = window.stowbook;
      return files.deleteFile(files.cacheUri);
    });
  }

  async getSettingsOpenCount(): Promise<number> {
    return this.page.evaluate(() => window.stowbook.systemSettings.openCount);
  }
}
