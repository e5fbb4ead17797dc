import { useState } from 'react';
import { View } from 'react-native';

import { useCreateInspectionMutation } from '../../../api/inspections';
import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import { APPROVAL_FIELDS, NOTE_FIELDS, SUSPENSION_FIELDS } from '../../../domain/oversight';
import useSealingMutation from '../../../hooks/useSealingMutation';
import { useTranslation } from '../../../translations';
import FormSheet from '../FormSheet';

const DECISIONS = {
  approve: { action: 'approve', variant: 'primary', fields: APPROVAL_FIELDS },
  reinstate: { action: 'approve', variant: 'primary', fields: APPROVAL_FIELDS },
  suspend: { action: 'suspend', variant: 'danger', fields: SUSPENSION_FIELDS },
  note: { action: 'note', variant: 'secondary', fields: NOTE_FIELDS },
};

const DECISION_NAMES_BY_STATUS = {
  pending: ['approve', 'suspend'],
  approved: ['note', 'suspend'],
  suspended: ['reinstate', 'note'],
};

const Decisions = ({ facility }) => {
  const { t } = useTranslation();
  const createInspection = useSealingMutation(useCreateInspectionMutation());
  const [visibleName, setVisibleName] = useState(null);
  const subject = { subjectType: 'facility', subjectId: facility.id };

  return (
    <View>
      <ButtonRow>
        {DECISION_NAMES_BY_STATUS[facility.status].map((name) => (
          <Button
            key={name}
            variant={DECISIONS[name].variant}
            label={t(`inspection.decisions.${name}.label`)}
            onPress={() => setVisibleName(name)}
          />
        ))}
      </ButtonRow>
      {Object.entries(DECISIONS).map(([name, { action, fields }]) => (
        <FormSheet
          key={name}
          isVisible={name === visibleName}
          title={t(`inspection.decisions.${name}.title`)}
          message={t(`inspection.decisions.${name}.message`, { name: facility.name })}
          confirmLabel={t(`inspection.decisions.${name}.confirm`)}
          doneMessage={t(`inspection.decisions.${name}.done`)}
          fields={fields}
          sendValues={({ note }) => createInspection({ ...subject, action, note })}
          onClose={() => setVisibleName(null)}
        />
      ))}
    </View>
  );
};

export default Decisions;
