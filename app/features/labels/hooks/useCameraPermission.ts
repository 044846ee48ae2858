import { useEffect, useState } from 'react';

import { useServices } from '@app/services';
import type { CameraPermission } from '@app/services/types';

/** Requests the permission on mount. `undefined` until the user has answered. */
export function useCameraPermission(): CameraPermission | undefined {
  const { crashReporter, scanner } = useServices();
  const [permission, setPermission] = useState<CameraPermission>();
  useEffect(() => {
    scanner.requestPermission().then(setPermission, (error: unknown) => {
      crashReporter.captureError(error);
      setPermission('denied');
    });
  }, [crashReporter, scanner]);
  return permission;
}
