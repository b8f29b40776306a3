from cloche.models.accounts import SignInCode, SocketConnection, User, UserSession
from cloche.models.base import Base, RestaurantRecord, SoftDeletableRecord, get_current_time
from cloche.models.calls import CallStatus, GuestRequest, WaiterCall
from cloche.models.members import InvitationMail, Member, MemberRole, MemberStatus
from cloche.models.menu import MenuCategory, MenuItem, OptionChoice, OptionGroup
from cloche.models.restaurants import Language, Restaurant
from cloche.models.tables import DiningTable, TableShape, Zone
from cloche.models.tabs import LineStatus, Round, Tab, TabLine, TabStatus
from cloche.models.tickets import KitchenTicket, PrintFailureCause, TicketKind, TicketStatus
from cloche.models.transfers import TransferKind, TransferLog

__all__ = [
    "Base",
    "CallStatus",
    "DiningTable",
    "GuestRequest",
    "InvitationMail",
    "KitchenTicket",
    "Language",
    "LineStatus",
    "Member",
    "MemberRole",
    "MemberStatus",
    "MenuCategory",
    "MenuItem",
    "OptionChoice",
    "OptionGroup",
    "PrintFailureCause",
    "Restaurant",
    "RestaurantRecord",
    "Round",
    "SignInCode",
    "SocketConnection",
    "SoftDeletableRecord",
    "Tab",
    "TabLine",
    "TabStatus",
    "TableShape",
    "TicketKind",
    "TicketStatus",
    "TransferKind",
    "TransferLog",
    "User",
    "UserSession",
    "WaiterCall",
    "Zone",
    "get_current_time",
]
