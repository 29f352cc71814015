import { captureException, init as initSentry } from '@sentry/react-native';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

// A library's error message may quote an e-mail address, an E.164 number or a query string.
const CONTACT_PATTERN = /\S+@\S+|\+\d{7,}|\?\w+=\S*/g;

/** Keeps what happened and drops its content: messages, labels and query strings may name people. */
function scrubBreadcrumb(breadcrumb) {
  const { url, method, status_code } = breadcrumb.data ?? {};
  return {
    ...pick(breadcrumb, 'type', 'category', 'level', 'timestamp'),
    data: url && { url: url.split('?')[0], method, status_code },
  };
}

const scrubException = (exception) => ({
  ...exception,
  value: exception.value?.replace(CONTACT_PATTERN, '[removed]'),
});

const scrubEvent = (event) => ({
  ...omit(event, 'user', 'request', 'extra', 'server_name', 'contexts.device.name'),
  breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb),
  exception: event.exception && { values: event.exception.values?.map(scrubException) },
});

/** Reports to Sentry when `dsn` is set, and otherwise to no one. */
export function createCrashReporter(dsn) {
  if (dsn) {
    initSentry({
      dsn,
      sendDefaultPii: false,
      beforeBreadcrumb: scrubBreadcrumb,
      beforeSend: scrubEvent,
      // The iOS SDK would record request URLs for native crashes, which bypass both callbacks.
      enableNetworkBreadcrumbs: false,
    });
  }
  return { reportError: (error) => captureException(error) };
}
