"""The areas that a member follows, and how deeply."""

from uuid import UUID

from sqlalchemy import select

from markwell.database import acquire_lock, db
from markwell.profiles.choices import Area, Depth
from markwell.profiles.models import FocusArea
from markwell.profiles.schemas import FocusAreaList, FocusAreaSetting
from markwell.profiles.signals import focus_areas_changed


def list_focus_areas(user_id: UUID) -> FocusAreaList:
    """Return every area. One that the member never set is off, at standard depth."""
    settings_by_area = {
        area: FocusAreaSetting(area=area, enabled=False, depth=Depth.STANDARD) for area in Area
    }
    for row in db.session.scalars(select(FocusArea).filter_by(user_id=user_id)):
        settings_by_area[row.area] = FocusAreaSetting.model_validate(row)
    return FocusAreaList(items=list(settings_by_area.values()))


def get_enabled_depths(user_id: UUID) -> dict[Area, Depth]:
    statement = select(FocusArea.area, FocusArea.depth).filter_by(user_id=user_id, enabled=True)
    return {row.area: row.depth for row in db.session.execute(statement)}


def save_focus_areas(user_id: UUID, settings: list[FocusAreaSetting]) -> FocusAreaList:
    acquire_lock(f"focus-areas:{user_id}")
    for setting in settings:
        db.session.merge(FocusArea(user_id=user_id, **setting.model_dump(by_alias=False)))
    focus_areas_changed.send(user_id)
    db.session.commit()
    return list_focus_areas(user_id)
