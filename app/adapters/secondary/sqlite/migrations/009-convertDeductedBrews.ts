// The SQL form of `convertDeductedBrews`. The server converts the bags that it has, so only the uses of the others are
// pending. No bag becomes pending, so the conversion cannot win over an edit on another device.
export const CONVERT_DEDUCTED_BREWS = `
	WITH doses AS MATERIALIZED (
		SELECT bag.rowid AS bag_rowid, dose.key AS list_index, dose.value AS grams
		FROM records bag, json_each(bag.fields, '$.deducted_doses_g') dose WHERE bag.table_name = 'bags'
	), brews AS MATERIALIZED (
		SELECT bag.rowid AS bag_rowid, brew.key AS list_index, brew.value AS shot_id,
			bag.team_id, bag.id AS bag_id, bag.sort_value AS created_at, bag.base_updated_at IS NULL AS is_unsent
		FROM records bag, json_each(bag.fields, '$.deducted_shot_ids') brew WHERE bag.table_name = 'bags'
	)
	INSERT INTO records (team_id, table_name, id, updated_at, sync_status, base_updated_at, search_text, fields)
	SELECT team_id, 'coffee_uses', substr(bag_id, 1, 18) || substr(shot_id, 19), '2000-01-01T00:00:00.000Z',
		iif(is_unsent, 'pending', 'synced'), iif(is_unsent, NULL, '2000-01-01T00:00:00.000Z'), '',
		json_object(
			'bag_id', bag_id, 'purpose', 'imported_brew', 'shot_id', shot_id,
			'amount_g', grams, 'offset_g', grams, 'created_at', created_at
		)
	FROM brews JOIN doses USING (bag_rowid, list_index)
	WHERE shot_id IS NOT NULL AND grams > 0 AND grams <= 100000
	ON CONFLICT DO NOTHING;

	UPDATE records SET fields = json_set(fields, '$.remaining_set_at', fields ->> '$.created_at')
	WHERE table_name = 'bags' AND fields ->> '$.adjustment_g' <> 0
		AND fields ->> '$.deducted_shot_ids' IS NULL AND fields ->> '$.remaining_set_at' IS NULL;

	UPDATE records SET
		fields = json_remove(fields, '$.deducted_shot_ids', '$.deducted_doses_g'),
		server_version = json_remove(server_version, '$.fields.deducted_shot_ids', '$.fields.deducted_doses_g')
	WHERE table_name = 'bags';

	UPDATE records SET conflicts = (
		SELECT json_group_array(json_remove(loser.value, '$.fields.deducted_shot_ids', '$.fields.deducted_doses_g'))
		FROM json_each(records.conflicts) loser
	) WHERE table_name = 'bags' AND conflicts IS NOT NULL;
`;
