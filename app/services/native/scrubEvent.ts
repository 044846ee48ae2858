import type { ErrorEvent } from '@sentry/react-native';

/**
 * Keeps only the parts of an event that cannot hold user content. An error's
 * message can quote an item, an email address or a URL, so only its type and
 * its stack are sent.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
  const exceptions = event.exception?.values?.map(
    ({ type, stacktrace, mechanism }) => ({
      type,
      stacktrace,
      mechanism: mechanism && {
        type: mechanism.type,
        handled: mechanism.handled,
      },
    }),
  );
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: event.tags,
    contexts: { app, os, device: device && { ...device, name: undefined } },
    exception: { values: exceptions },
  };
}
