import { useState } from 'react';

import { PermissionStep } from '../components/onboarding/PermissionStep.js';
import { ProfileStep } from '../components/onboarding/ProfileStep.js';

export function OnboardingScreen() {
  const [isProfileSaved, setIsProfileSaved] = useState(false);

  return isProfileSaved ? (
    <PermissionStep onBack={() => setIsProfileSaved(false)} />
  ) : (
    <ProfileStep onSaved={() => setIsProfileSaved(true)} />
  );
}
