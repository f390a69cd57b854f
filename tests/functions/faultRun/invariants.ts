function containsTime({ startsAt, endsAt }, time) {
  return (startsAt ?? -Infinity) <= time && time < (endsAt ?? Infinity);
}

/** Over Bluetooth the lock decides, with its own clock and the revocations that have reached it. */
function isAuthorized(tap, actuation, issuedTokens) {
  const { grant, deviceId, tappedAt, lockStateVersion, revocationVersion } = tap;
  const matchesTap =
    actuation.grantId === grant.id &&
    actuation.doorId === grant.doorId &&
    actuation.deviceId === deviceId;
  if (!matchesTap) return false;
  if (actuation.channel === 'internet') {
    return revocationVersion === Infinity && containsTime(grant, tappedAt);
  }

  const hasValidToken = issuedTokens
    .filter((token) => token.grantId === grant.id && token.deviceId === deviceId)
    .some(({ validWindows }) => validWindows.some((window) => containsTime(window, actuation.at)));
  return hasValidToken && lockStateVersion < revocationVersion;
}

function hasOpened({ actuations }) {
  return actuations.some(({ outcome }) => outcome === 'opened');
}

function reusesSingleUseGrant(tap, taps) {
  if (tap.grant.type !== 'single_use' || !hasOpened(tap)) return false;
  return tap !== taps.find((other) => other.grant.id === tap.grant.id && hasOpened(other));
}

function isLoggedOnce({ grant }, actuation, events) {
  const attemptEvents = events.filter(({ attemptId }) => attemptId === actuation.attemptId);
  const expectedFields = {
    confirmed: true,
    userId: grant.userId,
    grantId: grant.id,
    doorId: grant.doorId,
    channel: actuation.channel,
    result: actuation.outcome === 'opened' ? 'opened' : 'error',
  };
  return (
    attemptEvents.length === 1 &&
    Object.entries(expectedFields).every(([field, value]) => attemptEvents[0][field] === value)
  );
}

/** Lists the taps, or the events, that break each invariant. */
export function findViolations({ taps, events, issuedTokens }) {
  const actuatedAttemptIds = taps.flatMap((tap) =>
    tap.actuations.map(({ attemptId }) => attemptId)
  );
  return {
    actuationWithoutValidToken: taps.filter((tap) =>
      tap.actuations.some((actuation) => !isAuthorized(tap, actuation, issuedTokens))
    ),
    openedWithoutActuation: taps.filter(
      (tap) => tap.outcome.status === 'opened' && !hasOpened(tap)
    ),
    doubleActuation: taps.filter(
      (tap) => tap.actuations.length > 1 || reusesSingleUseGrant(tap, taps)
    ),
    actuationNotLoggedOnce: taps.filter((tap) =>
      tap.actuations.some((actuation) => !isLoggedOnce(tap, actuation, events))
    ),
    confirmedEventWithoutActuation: events.filter(
      ({ confirmed, attemptId }) => confirmed && !actuatedAttemptIds.includes(attemptId)
    ),
  };
}
