import { ROLES } from '../../domain/settings';
import { t } from '../../i18n';
import { SegmentedField } from '../form/SegmentedField';
import { TextField } from '../form/TextField';
import { ShiftField } from './ShiftField';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: t(`roles.${role}`) }));

/** The fields of `identitySchema`. */
export function IdentityFields({ control }) {
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t('profileFields.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <SegmentedField
        control={control}
        name="role"
        label={t('profileFields.role')}
        hint={t('profileFields.roleHint')}
        options={ROLE_OPTIONS}
      />
      <ShiftField control={control} name="ownShift" label={t('profileFields.ownShift')} />
    </>
  );
}
