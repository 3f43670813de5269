import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../hooks/useDevice.ts';
import { useEdits } from '../../hooks/useEdits.ts';
import { useProfile } from '../../hooks/useRecords.ts';

/**
 * Gives the profile this phone's time zone whenever the app comes to the front. It doesn't react to the profile itself,
 * or two devices in different zones would overwrite each other without end.
 */
const TimeZoneFollower = (): null => {
  const { localeHints } = useDevice();
  const profile = useProfile();
  const edits = useEdits();

  const follow = useEffectEvent(() => {
    const { timeZone } = localeHints();
    if (timeZone && timeZone !== profile.timeZone) void edits.update('profile', profile.id, { timeZone });
  });

  useEffect(() => {
    follow();
    return focusManager.subscribe((inFront) => {
      if (inFront) follow();
    });
  }, []);

  return null;
};

export default TimeZoneFollower;
