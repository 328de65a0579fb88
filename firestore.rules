rules_version = '2';

// An expression that fails denies the request. So reading a field demands that it is there, comparing
// it with a number demands a number, and reading request.auth.uid demands a signed-in caller.
service cloud.firestore {
  match /databases/{database}/documents {
    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,64}');
    }

    // Milliseconds from 1970 to the end of 9999, so that every phone can print it as a date.
    function isInstant(value) {
      return value is int && value >= 0 && value < 253402300800000;
    }

    // Far beyond any safe dose, because a real overdose must sync.
    function isAmount(value) {
      return value > 0 && value <= 10000000;
    }

    function isOptionalAmount(value) {
      return value == null || isAmount(value);
    }

    // The app counts code points, and one takes up to four bytes.
    function isText(value, maxCodePoints) {
      return value.toUtf8().size() <= 4 * maxCodePoints;
    }

    function isOptionalText(value, maxCodePoints) {
      return value == null || isText(value, maxCodePoints);
    }

    function isMedicine(value) {
      return value in ['paracetamol', 'ibuprofen'];
    }

    function hasNoOtherFields(record, fields) {
      return record.keys().hasOnly(fields.concat(['id', 'createdBy', 'updatedAt', 'deleted', 'syncedAt']));
    }

    function isChild(record, familyId) {
      return hasNoOtherFields(record, ['familyId', 'name', 'birthDate', 'colour', 'mergedInto', 'createdAt'])
        && record.familyId == familyId
        && record.name != ''
        && isText(record.name, 40)
        && record.birthDate.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && record.colour in [0, 1, 2, 3, 4, 5]
        && (record.mergedInto == null || isId(record.mergedInto))
        && isInstant(record.createdAt);
    }

    function isProfileEntry(record) {
      return hasNoOtherFields(record, [
          'childId', 'kind', 'recordedAt', 'weightKg', 'medicine', 'reason', 'excessMgPerKg'
        ])
        && record.kind in ['weight', 'avoid', 'avoidLifted', 'adviceTaken']
        && isInstant(record.recordedAt)
        && (record.weightKg == null || (record.weightKg >= 1 && record.weightKg <= 150))
        && (record.medicine == null || isMedicine(record.medicine))
        && isOptionalText(record.reason, 200)
        && isOptionalAmount(record.excessMgPerKg);
    }

    function hasNoteAndCaregiver(record) {
      return isOptionalText(record.note, 500) && isOptionalText(record.loggedBy, 40);
    }

    function isReading(record) {
      return hasNoOtherFields(record, [
          'childId', 'note', 'loggedBy', 'valueC', 'typedValue', 'typedUnit', 'method', 'takenAt'
        ])
        && hasNoteAndCaregiver(record)
        && record.valueC >= 34
        && record.valueC <= 43
        && isAmount(record.typedValue)
        && record.typedUnit in ['C', 'F']
        && record.method in ['ear', 'forehead', 'armpit', 'oral', 'rectal']
        && isInstant(record.takenAt);
    }

    function isDose(record) {
      return hasNoOtherFields(record, [
          'childId', 'note', 'loggedBy', 'medicine', 'form', 'labelMg', 'labelMl', 'strengthMgPerMl',
          'volumeMl', 'pieces', 'mg', 'givenAt', 'overrideReason'
        ])
        && hasNoteAndCaregiver(record)
        && isMedicine(record.medicine)
        && record.form in ['liquid', 'tablet', 'suppository']
        && isAmount(record.labelMg)
        && isOptionalAmount(record.labelMl)
        && isOptionalAmount(record.strengthMgPerMl)
        && isOptionalAmount(record.volumeMl)
        && isOptionalAmount(record.pieces)
        && isAmount(record.mg)
        && isInstant(record.givenAt)
        && isOptionalText(record.overrideReason, 200);
    }

    // No client writes a family: it holds the roles, which belong to the Cloud Functions.
    match /families/{familyId} {
      function isMemberOf(family) {
        return request.auth.uid in family.data.memberIds;
      }

      allow get: if isMemberOf(resource);

      match /{collection}/{recordId} {
        function isOpenToCaller() {
          return collection in ['children', 'profileEntries', 'readings', 'doses']
            && isMemberOf(get(/databases/$(database)/documents/families/$(familyId)));
        }

        function isByCaller(record) {
          return record.createdBy == request.auth.uid;
        }

        function isMarker(record) {
          return record.deleted == true
            && hasNoOtherFields(record, collection == 'children' ? [] : ['childId']);
        }

        function isLive(record) {
          return record.deleted == false
            && (collection == 'children' ? isChild(record, familyId)
              : collection == 'profileEntries' ? isProfileEntry(record)
              : collection == 'readings' ? isReading(record)
              : isDose(record));
        }

        function isWellFormed(record) {
          return isId(recordId)
            && record.id == recordId
            && (collection == 'children' || isId(record.childId))
            && isInstant(record.updatedAt)
            && record.syncedAt == request.time
            && (isMarker(record) || isLive(record));
        }

        // An identical write passes, because a phone that lost the reply sends it again.
        function mayReplace(stored, record) {
          return isByCaller(stored)
            && (record.updatedAt > stored.updatedAt
              || record.diff(stored).affectedKeys().hasOnly(['syncedAt']));
        }

        allow read: if isOpenToCaller();

        // Nobody deletes: a phone that was away learns of a delete from its marker.
        allow create, update: if isOpenToCaller()
          && isByCaller(request.resource.data)
          && isWellFormed(request.resource.data)
          && (resource == null || mayReplace(resource.data, request.resource.data));
      }
    }
  }
}
