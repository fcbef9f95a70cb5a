import {useEffect, useState} from 'react';

import type {CameraPermission} from '@app/services/device/camera';

import {useServices} from './use-services';

/** Asks on mount, and checks again on each return to the app. `null` until the first answer. */
export function useCameraPermission(): CameraPermission | null {
  const {camera, lifecycle} = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    const setUnavailable = () => setPermission('unavailable');
    camera.requestPermission().then(setPermission, setUnavailable);
    return lifecycle.subscribe(state => {
      if (state === 'active') {
        camera.getPermission().then(setPermission, setUnavailable);
      }
    });
  }, [camera, lifecycle]);

  return permission;
}
