-- Inserts the open tabs and 100 closed tabs a day, each with 3 printed rounds of 5 lines.
WITH waiter AS (
    SELECT id FROM members WHERE restaurant_id = :restaurant_id LIMIT 1
), tab_times AS (
    SELECT n AS table_number, now() - interval '40 minutes' AS opened_at, false AS is_closed
    FROM generate_series(1, :open_tab_count) AS n
    UNION ALL
    SELECT n % :table_count + 1, now() - interval '1 hour' - n * interval '864 seconds', true
    FROM generate_series(:history_day_count * 100, 1, -1) AS n
), new_tabs AS (
    INSERT INTO tabs (
        id, restaurant_id, table_id, guests, opened_by, opened_at, status, closed_at,
        table_label_snapshot, service_fee_pct_snapshot, fee_cents, total_cents
    )
    SELECT
        gen_random_uuid(), restaurant_id, dining_tables.id, 4, waiter.id, opened_at,
        CAST(CASE WHEN is_closed THEN 'closed' ELSE 'open' END AS tabstatus),
        CASE WHEN is_closed THEN opened_at + interval '1 hour' END,
        CASE WHEN is_closed THEN label END,
        CASE WHEN is_closed THEN 10 END,
        CASE WHEN is_closed THEN 1500 END,
        CASE WHEN is_closed THEN 16500 END
    FROM waiter, tab_times
    JOIN dining_tables ON restaurant_id = :restaurant_id AND label = 'T' || table_number
    RETURNING *
), new_rounds AS (
    INSERT INTO rounds (id, restaurant_id, tab_id, number, sent_by, sent_at)
    SELECT gen_random_uuid(), restaurant_id, id, number, opened_by, opened_at
    FROM new_tabs, generate_series(1, 3) AS number
    ORDER BY opened_at, id
    RETURNING *
), new_tickets AS (
    INSERT INTO kitchen_tickets (
        id, restaurant_id, tab_id, kind, round, content, status, attempts, created_by, created_at,
        revision
    )
    SELECT id, restaurant_id, tab_id, 'round', number, '{}', 'printed', 1, sent_by, sent_at, 0
    FROM new_rounds
)
INSERT INTO tab_lines (
    id, restaurant_id, tab_id, round, sort, ticket_id, menu_item_id, name_snapshot,
    price_cents_snapshot, options, print_to_kitchen, qty, note, status, added_by, created_at
)
SELECT
    gen_random_uuid(), restaurant_id, tab_id, number, line_index, id,
    item_ids[1 + floor(random() * :item_count)], 'Dish of the day',
    1000, '[]', true, 1, '', 'sent', sent_by, sent_at
FROM
    new_rounds,
    generate_series(0, 4) AS line_index,
    (SELECT array_agg(id) AS item_ids FROM menu_items WHERE restaurant_id = :restaurant_id) AS menu
ORDER BY sent_at, tab_id
