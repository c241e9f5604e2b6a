import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import type { z } from 'zod';

type UnvalidatedParams = Record<string, Record<string, unknown> | undefined>;

/** State that lives in the screen's URL and so survives a reload. A missing or malformed value is undefined. */
export function useRouteParam<Value extends string>(
  name: string,
  schema: z.ZodType<Value>,
): [Value | undefined, (value: Value | undefined) => void] {
  const { params } = useRoute<RouteProp<UnvalidatedParams>>();
  const navigation = useNavigation<NavigationProp<UnvalidatedParams>>();
  return [schema.safeParse(params?.[name]).data, (value) => navigation.setParams({ [name]: value })];
}
