import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type PayApplicationParams = {
  /** Edits the project's draft, or starts one. `voidedId` names an application whose amounts to start from. */
  NextPayApplication: { projectId: string; voidedId?: string };
  ScheduleOfValues: { projectId: string };
  PayApplication: { applicationId: string };
  IssuePayApplication: { applicationId: string };
};

export function usePayApplicationNavigation(): NativeStackNavigationProp<PayApplicationParams> {
  return useNavigation<NativeStackNavigationProp<PayApplicationParams>>();
}

export function usePayApplicationParams<Name extends keyof PayApplicationParams>(): RouteProp<
  PayApplicationParams,
  Name
>['params'] {
  return useRoute<RouteProp<PayApplicationParams, Name>>().params;
}
