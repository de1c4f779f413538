import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import OnboardingReminders from '../components/alerts/OnboardingReminders';
import Button from '../components/controls/Button';
import Screen from '../components/layout/Screen';
import CityPicker from '../components/prayer/CityPicker';
import WelcomeStep from '../components/prayer/WelcomeStep';
import { cityDataResource } from '../constants/cities';
import { useAnnouncement } from '../hooks/useAccessibility';
import { useResource } from '../hooks/useResource';
import { translate } from '../locales/translate';
import { chooseCity } from '../redux/prayer/locationThunks';
import { settingsChanged } from '../redux/settingsSlice';

/** A step is `{ name, previousStep, ...params }`. Android's back button returns to the previous step, if any. */
function useSteps(firstName) {
  const [step, setStep] = useState({ name: firstName });

  useEffect(() => {
    if (Platform.OS !== 'android' || !step.previousStep) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step.previousStep);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  return {
    step,
    openStep: (name, params) => setStep({ name, previousStep: step, ...params }),
    goBack: () => setStep(step.previousStep),
  };
}

export default function OnboardingScreen() {
  const dispatch = useDispatch();
  const { step, openStep, goBack } = useSteps('welcome');
  const openReminders = () => openStep('reminders');
  // Both ways of setting a location need the cities, so they load while the user reads the first step.
  useResource(cityDataResource);
  // The picker announces a refusal itself, and a second announcement would interrupt it.
  useAnnouncement(step.name !== 'welcome' && !step.refusal && translate(`onboarding.${step.name}Title`));

  function applyCity(city) {
    dispatch(chooseCity(city));
    openReminders();
  }

  if (step.name === 'welcome') {
    return (
      <WelcomeStep
        onLocated={openReminders}
        onRefused={(refusal) => openStep('city', { refusal })}
        onOpenPicker={() => openStep('city')}
        onSkip={openReminders}
      />
    );
  }
  if (step.name === 'city') {
    return (
      <Screen
        hasOwnScroll
        title={translate('onboarding.cityTitle')}
        onBack={goBack}
        footer={<Button variant="link" label={translate('onboarding.skip')} onPress={openReminders} />}
      >
        <CityPicker initialRefusal={step.refusal} onChooseCity={applyCity} onLocated={openReminders} />
      </Screen>
    );
  }
  return (
    <Screen title={translate('onboarding.remindersTitle')} onBack={goBack}>
      <OnboardingReminders onDone={() => dispatch(settingsChanged({ onboarded: true }))} />
    </Screen>
  );
}
