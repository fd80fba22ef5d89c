ALTER TABLE "bookings" ADD CONSTRAINT "bookings_no_overlap"
EXCLUDE USING gist ("studio_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&)
WHERE ("state" = 'confirmed');
--> statement-breakpoint
-- Returns what a requested booking competes with, without that booking itself.
-- VOLATILE gives the query a new snapshot, so it sees what was committed while its caller waited for a lock.
CREATE FUNCTION select_booking_usage(
  booking_id uuid, owner_id uuid, target_studio_id uuid, period tstzrange, request_time timestamptz, request_key uuid
) RETURNS TABLE ("takenRanges" json, closures json, "futureBookingCount" int, "originalBookingId" uuid)
LANGUAGE plpgsql VOLATILE ROWS 1 AS $$
BEGIN
  RETURN QUERY SELECT
    (SELECT coalesce(json_agg(json_build_object(
        'startMs', date_part('epoch', starts_at) * 1000, 'endMs', date_part('epoch', ends_at) * 1000)), '[]')
      FROM bookings
      WHERE studio_id = target_studio_id AND state = 'confirmed' AND tstzrange(starts_at, ends_at) && period
        AND id <> booking_id),
    (SELECT coalesce(json_agg(json_build_object('startsAt', starts_at, 'endsAt', ends_at, 'reason', reason)), '[]')
      FROM studio_closures
      WHERE studio_id = target_studio_id AND ends_at > lower(period) AND starts_at < upper(period)),
    (SELECT count(*)::int
      FROM bookings
      WHERE user_id = owner_id AND ends_at > request_time AND starts_at >= request_time AND state <> 'cancelled'
        AND id <> booking_id),
    (SELECT id FROM bookings WHERE user_id = owner_id AND idempotency_key = request_key);
END $$;
